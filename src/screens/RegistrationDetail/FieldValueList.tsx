import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge, ListGroup, Row, Section, Text } from '@/components/base';
import type { FieldValue } from '@/domain/registration';
import { createStyles } from '@/styles';

export function FieldValueList({ values }: { values: FieldValue[] }): ReactElement | null {
  return null;
}
