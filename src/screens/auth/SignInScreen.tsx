import { useEffect, useState } from 'react';
import { Header, Page, Screen } from '../../components/ui';
import { useAppSelector } from '../../hooks/store';
import { useGoBack } from '../../hooks/useGoBack';
import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';
import { ProfileStep } from './ProfileStep';

export function SignInScreen() {
  const goBack = useGoBack();
  const account = useAppSelector(state => state.account.user);
  const [{ email, codeSent }, setAttempt] = useState({ email: '', codeSent: false });
  const startOver = () => setAttempt({ email, codeSent: false });
  const finished = account?.onboarded;

  useEffect(() => {
    if (finished) goBack();
  }, [finished, goBack]);

  function step() {
    if (account) return !finished && <ProfileStep onOtherAddress={startOver} />;
    if (codeSent) return <CodeStep email={email} onOtherAddress={startOver} />;
    return (
      <EmailStep email={email} onSent={sentTo => setAttempt({ email: sentTo, codeSent: true })} />
    );
  }

  return (
    <Screen header={<Header />}>
      <Page>{step()}</Page>
    </Screen>
  );
}
