import { useRef } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { AppText } from '../components/AppText';
import { Banner } from '../components/Banner';
import { Button } from '../components/Button';
import { FormScreen } from '../components/FormScreen';
import { HeaderPanel } from '../components/Header';
import { Logo } from '../components/Logo';
import { PasswordField } from '../components/PasswordField';
import { TextField } from '../components/TextField';
import { validateSignIn } from '../domain/credentialValidation';
import { useIsOnline } from '../hooks/useIsOnline';
import { useServices } from '../hooks/useServices';
import { useSession } from '../hooks/useSession';
import { useValidatedForm } from '../hooks/useValidatedForm';
import { useSignInStyles } from '../styles/signInStyles';

// In a shorter window the full hero would push a notice and the Sign in button out of view.
const MIN_FULL_HERO_WINDOW_HEIGHT = 720;

const END_REASON_TITLES = {
  EXPIRED: 'Your sign-in ended after 72 hours offline',
  UNAUTHORIZED: 'You were signed out',
};

function getNotice({ submitErrorMessage, isOnline, endReason }) {
  if (submitErrorMessage) {
    return { tone: 'error', title: submitErrorMessage };
  }
  if (endReason) {
    return {
      tone: 'info',
      icon: 'information-circle-outline',
      title: END_REASON_TITLES[endReason],
      message: `${isOnline ? 'Sign' : 'Connect to a network and sign'} in again. Unsent work is safe on this phone.`,
    };
  }
  if (!isOnline) {
    return {
      icon: 'cloud-offline-outline',
      title: 'You are offline',
      message: 'Connect to a network to sign in.',
    };
  }
  return null;
}

export function SignInScreen() {
  const styles = useSignInStyles();
  const { session } = useServices();
  const { endReason, lastIdentifier } = useSession();
  const isOnline = useIsOnline();
  const isCompact = useWindowDimensions().height < MIN_FULL_HERO_WINDOW_HEIGHT;
  const passwordRef = useRef(null);
  const { screenRef, getFieldProps, submit, submitErrorMessage, isSubmitting } = useValidatedForm({
    initialValues: { identifier: lastIdentifier, password: '' },
    validate: validateSignIn,
    onSubmit: session.signIn,
  });
  const notice = getNotice({ submitErrorMessage, isOnline, endReason });

  const hero = (
    <HeaderPanel style={[styles.hero, isCompact && styles.compactHero]}>
      <View style={[styles.logo, isCompact && styles.compactLogo]}>
        <Logo />
      </View>
      <AppText role="heading" variant="display" color="onHeader" style={styles.productName}>
        Doorstamp
      </AppText>
      <AppText color="onHeaderVariant" isCentered>
        Pickups and deliveries, with proof
      </AppText>
    </HeaderPanel>
  );

  return (
    <FormScreen ref={screenRef} scrollingHeader={hero}>
      <View style={styles.form}>
        <TextField
          label="Employee ID or e-mail"
          icon="person-outline"
          inputMode="email"
          autoCapitalize="none"
          autoComplete="username"
          autoCorrect={false}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => passwordRef.current.focus()}
          {...getFieldProps('identifier')}
        />
        <PasswordField
          ref={passwordRef}
          label="Password"
          autoComplete="current-password"
          enterKeyHint="go"
          onSubmitEditing={submit}
          {...getFieldProps('password')}
        />
        {notice && <Banner {...notice} />}
        <Button title="Sign in" isLoading={isSubmitting} onPress={submit} />
        <AppText color="textVariant" isCentered>
          Forgot your password? Ask your supervisor.
        </AppText>
      </View>
    </FormScreen>
  );
}
