import { NavigationContext, NavigationRouteContext } from '@react-navigation/native';
import { useContext, useId, useLayoutEffect, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { SetLayersContext } from './OverlayHost';
import { useBackButton } from './useBackButton';

interface OverlayProps {
  /** Called for Android's back button and the VoiceOver escape gesture. */
  onClose: () => void;
  children: ReactNode;
}

/**
 * Covers the whole app with `children` while mounted; use it in place of React Native's `Modal`.
 * `children` see the app's providers and the screen's navigation, but no context local to a screen.
 */
export function Overlay({ onClose, children }: OverlayProps): null {
  const id = useId();
  const setLayers = useContext(SetLayersContext);
  const navigation = useContext(NavigationContext);
  const route = useContext(NavigationRouteContext);

  useLayoutEffect(() => {
    Keyboard.dismiss();
    return () => setLayers((layers) => new Map([...layers].filter(([key]) => key !== id)));
  }, [id, setLayers]);

  useLayoutEffect(() => {
    const layer = (
      <NavigationContext value={navigation}>
        <NavigationRouteContext value={route}>
          <View onAccessibilityEscape={onClose} style={StyleSheet.absoluteFill}>
            {children}
          </View>
        </NavigationRouteContext>
      </NavigationContext>
    );
    setLayers((layers) => new Map(layers).set(id, layer));
  }, [children, id, navigation, onClose, route, setLayers]);

  useBackButton(true, onClose);

  return null;
}
