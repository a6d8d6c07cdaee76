import MaterialDesignIcons, {
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons';
import type { ReactElement } from 'react';

export type GlyphName = MaterialDesignIconsIconName;

interface Props {
  name: GlyphName;
  color?: string;
  size?: number;
}

/** An icon. It is always decoration: the control or text beside it carries the meaning. */
export function Glyph({ name, color, size = 24 }: Props): ReactElement {
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      color={color}
      size={size}
      style={{ width: size, height: size, lineHeight: size }}
    />
  );
}
