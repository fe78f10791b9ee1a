import { getToneFill, palette } from './palette';

const MIN_CONTRAST_RATIO = 4.5;
const SURFACES = ['background', 'card', 'raised', 'floating'];

function parseChannels(hexColor) {
  return hexColor.match(/[0-9a-f]{2}/g).map((channel) => parseInt(channel, 16) / 255);
}

function getLuminance(channels) {
  const [red, green, blue] = channels.map((channel) =>
    channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(textColor, surfaceChannels) {
  const luminances = [parseChannels(textColor), surfaceChannels].map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function blendOverCard(hexColor) {
  const channels = parseChannels(hexColor);
  const alpha = channels[3];
  return parseChannels(palette.card).map(
    (base, index) => channels[index] * alpha + base * (1 - alpha),
  );
}

describe.each(['textPrimary', 'textSecondary', 'textMuted'])('%s', (color) => {
  it.each(SURFACES)('meets the WCAG AA contrast ratio on the %s surface', (surface) => {
    const ratio = getContrastRatio(palette[color], parseChannels(palette[surface]));

    expect(ratio).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
  });
});

it.each(['accent', 'success', 'danger', 'warning', 'info', 'purple', 'neutral'])(
  'meets the WCAG AA contrast ratio in a chip of the %s tone',
  (tone) => {
    const ratio = getContrastRatio(palette[tone], blendOverCard(getToneFill(tone)));

    expect(ratio).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
  },
);
