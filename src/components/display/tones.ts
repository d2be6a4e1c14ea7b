import type {ColorName} from '../../utils/theme';

/** The meaning of a colour. */
export type Tone =
  | 'default'
  | 'muted'
  | 'neutral'
  | 'accent'
  | 'success'
  | 'warning'
  | 'danger'
  | 'onFill';

/** `text` is legible on `tint`. `solid` draws bars and status lines. */
export const TONE_COLORS: Record<
  Tone,
  {text: ColorName; tint: ColorName; solid: ColorName}
> = {
  default: {text: 'foreground', tint: 'raised', solid: 'foreground'},
  muted: {text: 'muted', tint: 'background', solid: 'muted'},
  neutral: {text: 'chipText', tint: 'chip', solid: 'muted'},
  accent: {text: 'accentText', tint: 'accentTint', solid: 'accent'},
  success: {text: 'successText', tint: 'successTint', solid: 'success'},
  warning: {text: 'warningText', tint: 'warningTint', solid: 'warning'},
  danger: {text: 'dangerText', tint: 'dangerTint', solid: 'danger'},
  onFill: {text: 'onFill', tint: 'fillShade', solid: 'onFill'},
};
