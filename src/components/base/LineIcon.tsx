import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import type { TextTone } from './textTone';
import { useFontScale } from './useTextSize';

const MAX_ICON_SCALE = 1.3;

interface LineIconProps {
  name: IconName;
  /** The height of the line beside the icon, at the default text size. */
  size: number;
  tone: TextTone;
}

/** An icon that stays centered on the first line of a text at every text size. */
export function LineIcon({ name, size, tone }: LineIconProps): ReactElement {
  const fontScale = useFontScale();
  return (
    <View style={{ height: size * fontScale, justifyContent: 'center' }}>
      <Icon name={name} size={Math.round(size * Math.min(fontScale, MAX_ICON_SCALE))} tone={tone} />
    </View>
  );
}
