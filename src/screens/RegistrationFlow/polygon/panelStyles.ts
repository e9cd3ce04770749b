import { StyleSheet } from 'react-native';

export const panelStyles = StyleSheet.create({ fill: { flex: 1 } });
