import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useEffectEvent, useRef, type RefObject } from 'react';
import { AccessibilityInfo, type Text } from 'react-native';

/** VoiceOver cannot focus a view that is still fading or sliding in. */
const FOCUS_DELAY_MS = 400;

/** Covered screens and other tabs stay mounted, and must stay silent. */
function useIsScreenFocused(): () => boolean {
  const navigation = useContext(NavigationContext);
  return () => navigation?.isFocused() ?? true;
}

/**
 * Reads `text` aloud on mount and whenever `subject` changes. `aria-live` is no substitute: iOS
 * ignores it, and so does `Text` on Android.
 */
export function useAnnouncement(text: string | null, subject = text): void {
  const isScreenFocused = useIsScreenFocused();
  const announceText = useEffectEvent(() => {
    if (!text || !isScreenFocused()) return;
    AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
  });
  useEffect(() => announceText(), [subject]);
}

/**
 * Returns a ref for the title of a screen or sheet, which takes the screen reader's focus on mount
 * and whenever `title` changes. Both are plain views, so the system does not move the focus.
 */
export function useTitleFocus(title: string): RefObject<Text | null> {
  const titleRef = useRef<Text>(null);
  const isScreenFocused = useIsScreenFocused();
  const focusTitle = useEffectEvent(() => {
    if (!titleRef.current || !isScreenFocused()) return;
    AccessibilityInfo.sendAccessibilityEvent(titleRef.current, 'focus');
  });
  useEffect(() => {
    const timer = setTimeout(() => focusTitle(), FOCUS_DELAY_MS);
    return () => clearTimeout(timer);
  }, [title]);
  return titleRef;
}
