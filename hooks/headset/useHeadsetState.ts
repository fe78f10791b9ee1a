import { useState } from 'react';

import { useIsForeground } from '../useIsForeground';
import { type ActivationWindow, useActivationWindow } from './useActivationWindow';

export type CommandSource = 'button' | 'assistant';

export interface HeadsetState extends ActivationWindow {
  /** Outlasts `deadline` until the result of a running command has been spoken. */
  isButtonActive: boolean;
  /** True while a command may need the readers although Badge is not on screen. */
  isScanRequired: boolean;
  /** The trigger of the running command, or null. */
  commandSource: CommandSource | null;
  setCommandSource: (source: CommandSource | null) => void;
}

/** The state on which both scanning and listening depend. `useHeadsetTriggers` changes it. */
export function useHeadsetState(): HeadsetState {
  const activationWindow = useActivationWindow();
  const isForeground = useIsForeground();
  const [commandSource, setCommandSource] = useState<CommandSource | null>(null);
  const isButtonActive = activationWindow.deadline !== null || commandSource === 'button';
  const isScanRequired = isButtonActive || (commandSource === 'assistant' && isForeground);

  return { ...activationWindow, isButtonActive, isScanRequired, commandSource, setCommandSource };
}
