import { createContext, useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardController } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsShortWindow } from '../hooks/useIsShortWindow';
import { CENTERED_COLUMN, SIZES } from '../styles/theme';
import { ActionBar } from './ActionBar';
import { StatusBarBackdrop } from './Header';
import { Screen } from './Screen';

// Space between the caret and the keyboard, for the action bar and the field's error text.
const KEYBOARD_CLEARANCE = 128;
const SHORT_WINDOW_KEYBOARD_CLEARANCE = 20;

/** Maps the `name` of each mounted Field to its view. */
export const FieldViewsContext = createContext(null);

/** `ref.scrollToFirstError(errors)` shows the first Field whose `name` has a message in `errors`. */
export function FormScreen({ ref, header, scrollingHeader, actions, children }) {
  const insets = useSafeAreaInsets();
  const isShortWindow = useIsShortWindow();
  const scrollViewRef = useRef(null);
  const contentRef = useRef(null);
  const [fieldViews] = useState(() => new Map());

  useImperativeHandle(ref, () => ({
    async scrollToFirstError(errors) {
      const fieldName = Object.keys(errors).find((name) => errors[name]);
      // The scroll view sets its own offset on every frame until the keyboard has closed.
      await KeyboardController.dismiss();
      fieldViews.get(fieldName)?.measureLayout(contentRef.current, (_x, y) => {
        scrollViewRef.current?.scrollTo({ y: y - SIZES.gutter });
      });
    },
  }));

  return (
    <Screen>
      {header ?? <StatusBarBackdrop />}
      <KeyboardAwareScrollView
        ref={scrollViewRef}
        bottomOffset={isShortWindow ? SHORT_WINDOW_KEYBOARD_CLEARANCE : KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={!actions && { paddingBottom: insets.bottom }}
      >
        <View ref={contentRef} collapsable={false}>
          {scrollingHeader}
          <View style={styles.content}>
            <FieldViewsContext value={fieldViews}>{children}</FieldViewsContext>
          </View>
        </View>
      </KeyboardAwareScrollView>
      {actions && <ActionBar>{actions}</ActionBar>}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { ...CENTERED_COLUMN, gap: 12, padding: SIZES.gutter },
});
