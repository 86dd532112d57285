import { useState, type PropsWithChildren } from 'react';

import { getSettings } from '../../../db/settings';
import { useAction } from '../../../hooks/useAction';
import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery';
import { QueryResult } from '../../../ui/QueryResult';
import { HistoryScanView } from '../../sms/screens/HistoryScanView';
import { completeOnboarding } from '../completeOnboarding';
import { requestPermissions } from '../requestPermissions';
import { WelcomeScreen } from './WelcomeScreen';

function OnboardingSteps() {
  const [isScanOffered, setIsScanOffered] = useState(false);
  const complete = useAction(completeOnboarding);
  const request = useAction(requestPermissions, {
    onSuccess: ({ canReadSms }) => (canReadSms ? setIsScanOffered(true) : complete.run()),
  });
  if (isScanOffered) return <HistoryScanView onClose={() => complete.run()} />;
  return <WelcomeScreen onAccept={() => request.run()} onDecline={() => complete.run()} />;
}

/** Renders `children` once onboarding is complete. */
export function OnboardingGate({ children }: PropsWithChildren) {
  const settingsQuery = useDatabaseQuery(getSettings<'onboarding'>, 'onboarding');
  return (
    <QueryResult query={settingsQuery}>
      {({ isComplete }) => (isComplete ? children : <OnboardingSteps />)}
    </QueryResult>
  );
}
