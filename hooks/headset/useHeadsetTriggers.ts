import {
  type ButtonActivation,
  type EntryStatus,
  useButtonActivation,
} from './useButtonActivation';
import { useButtonCapture } from './useButtonCapture';
import { useCaptureSuspension } from './useCaptureSuspension';
import { type CommandContext, useHeadsetCommand } from './useHeadsetCommand';
import type { HeadsetState } from './useHeadsetState';
import { useListenLink } from './useListenLink';

/** Connects the headset button and the listen link to listening. Neither can request an entry. */
export function useHeadsetTriggers(
  state: HeadsetState,
  context: CommandContext & EntryStatus,
): ButtonActivation | null {
  const runCommand = useHeadsetCommand(state, context);
  useCaptureSuspension(context.voice.isListening);
  useButtonCapture(state, () => void runCommand('button'));
  useListenLink(() => void runCommand('assistant'));
  return useButtonActivation(state, context);
}
