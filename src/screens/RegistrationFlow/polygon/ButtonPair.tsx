import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button, Row, useIsTextLarge } from '@/components/base';

type ButtonProps = Omit<ComponentProps<typeof Button>, 'style'>;

/** Two buttons of equal size. With large text, each takes the width of its label or its own row. */
export function ButtonPair({
  left,
  right,
}: {
  left: ButtonProps;
  right: ButtonProps;
}): ReactElement {
  const isTextLarge = useIsTextLarge();
  const style = isTextLarge ? styles.labelWidth : styles.halfWidth;

  return (
    <Row wrap={isTextLarge} style={styles.row}>
      <Button {...left} style={style} />
      <Button {...right} style={style} />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'stretch' },
  halfWidth: { flex: 1 },
  labelWidth: { flexGrow: 1 },
});
