import { useEffect, useState } from 'react';
import { DoubleTapGuard } from '../../components/DoubleTapGuard';
import { Header, Page, Screen } from '../../components/ui';
import { useAppSelector, useAppStore } from '../../hooks/store';
import { useGoBack } from '../../hooks/useGoBack';
import { useStack } from '../../navigation/routes';
import { codeAbandoned, getEmailAwaitingCode } from '../../store/account';
import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';
import { ProfileStep } from './ProfileStep';

interface Attempt {
  email: string;
  codeSent: boolean;
  limitText?: string;
}

export function SignInScreen() {
  const goBack = useGoBack();
  const stack = useStack();
  const { dispatch, getState } = useAppStore();
  const account = useAppSelector(state => state.account.user);
  const [{ email, codeSent, limitText }, setAttempt] = useState<Attempt>(() => {
    const awaitingEmail = getEmailAwaitingCode(getState().account);
    return { email: awaitingEmail ?? '', codeSent: !!awaitingEmail };
  });
  const finished = account?.onboarded;

  useEffect(() => {
    if (finished) goBack();
  }, [finished, goBack]);

  useEffect(
    () => stack.addListener('beforeRemove', () => dispatch(codeAbandoned())),
    [stack, dispatch],
  );

  function startOver() {
    dispatch(codeAbandoned());
    setAttempt({ email, codeSent: false });
  }

  const steps = {
    email: (
      <EmailStep
        email={email}
        onSent={(sentTo, text) => setAttempt({ email: sentTo, codeSent: true, limitText: text })}
      />
    ),
    code: <CodeStep email={email} limitText={limitText} onOtherAddress={startOver} />,
    profile: !finished && <ProfileStep onOtherAddress={startOver} />,
  };
  const guestStep = codeSent ? 'code' : 'email';
  const step = account ? 'profile' : guestStep;

  return (
    <Screen header={<Header />}>
      <DoubleTapGuard step={step}>
        <Page>{steps[step]}</Page>
      </DoubleTapGuard>
    </Screen>
  );
}
