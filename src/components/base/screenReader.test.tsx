import { NavigationContext } from '@react-navigation/native';
import { render, waitFor } from '@testing-library/react-native';
import type { ContextType, ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { createI18n } from '@/i18n/createI18n';

import { Banner, DialogProvider, Note, ScreenHeader, Sheet, TextField } from '.';

const i18n = createI18n('en');
const announceText = jest.mocked(AccessibilityInfo.announceForAccessibilityWithOptions);
const sendAccessibilityEvent = jest.mocked(AccessibilityInfo.sendAccessibilityEvent);

function Providers({ children }: { children: ReactNode }) {
  return (
    <I18nextProvider i18n={i18n}>
      <DialogProvider>{children}</DialogProvider>
    </I18nextProvider>
  );
}

function listAnnouncements(): string[] {
  return announceText.mock.calls.map(([text]) => text);
}

beforeEach(() => jest.clearAllMocks());

it('announces a field’s error with its label', () => {
  render(<TextField label="Height" error="Enter a number" />);

  expect(listAnnouncements()).toEqual(['Height: Enter a number']);
});

it('announces an error note and no other note', () => {
  render(
    <>
      <Note icon="alert" tone="danger" text="Choose a species" />
      <Note icon="ruler" text="Exports are metric" />
    </>,
  );

  expect(listAnnouncements()).toEqual(['Choose a species']);
});

it('announces a banner once while only its message changes', () => {
  const { rerender } = render(<Banner title="Weak GPS" message="48 m" />, { wrapper: Providers });

  rerender(<Banner title="Weak GPS" message="47 m" />);

  expect(listAnnouncements()).toEqual(['Weak GPS. 48 m']);
});

it('does not announce a banner on a screen that is not focused', () => {
  const navigation = { isFocused: () => false } as ContextType<typeof NavigationContext>;

  render(
    <NavigationContext value={navigation}>
      <Banner title="Weak GPS" />
    </NavigationContext>,
    { wrapper: Providers },
  );

  expect(listAnnouncements()).toEqual([]);
});

it.each([
  ['sheet', <Sheet key="sheet" visible title="Units" onClose={jest.fn()} />],
  ['screen', <ScreenHeader key="screen" title="Units" />],
])('moves the focus to the title of a %s that opens', async (_name, element) => {
  render(element, { wrapper: Providers });

  await waitFor(() => expect(sendAccessibilityEvent).toHaveBeenCalledTimes(1));

  expect(sendAccessibilityEvent.mock.lastCall?.[0]).toMatchObject({ props: { children: 'Units' } });
});
