import { getSettings } from '../../../db/settings';
import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery';
import { LinkRow } from '../../../ui/LinkRow';
import { Screen } from '../../../ui/Screen';
import { Section } from '../../../ui/Section';
import { BackupSettingsRows } from '../../backup/screens/BackupSettingsRows';
import { DeleteAllDataRow } from '../../lock/screens/DeleteAllDataRow';
import { getActiveTheme } from '../getActiveTheme';
import { BankAlertsSection } from './BankAlertsSection';
import { THEME_LABELS } from './themeLabels';

export function SettingsScreen() {
  const { data: theme = 'system' } = useDatabaseQuery(getActiveTheme);
  const { data: entitlement } = useDatabaseQuery(getSettings<'entitlement'>, 'entitlement');

  return (
    <Screen title="Settings">
      <LinkRow
        icon="star-four-points-outline"
        iconTone="accent"
        title={entitlement?.isPro ? 'Pro is active' : 'Upgrade to Pro'}
        route="Upgrade"
      />
      <LinkRow icon="fingerprint" title="App lock" route="LockSettings" />
      <LinkRow icon="palette-outline" title="Theme" subtitle={THEME_LABELS[theme]} route="Theme" />
      <Section title="Your money">
        <LinkRow icon="bank-outline" title="Accounts" route="Accounts" />
        <LinkRow icon="shape-outline" title="Categories" route="Categories" />
        <LinkRow icon="percent-outline" title="Reward rules" route="RewardRules" />
        <LinkRow icon="calculator-variant-outline" title="Calculator" route="Calculator" />
      </Section>
      <BankAlertsSection />
      <Section title="Your data">
        <LinkRow icon="file-import-outline" title="Import a statement" route="Import" />
        <BackupSettingsRows />
        <DeleteAllDataRow />
      </Section>
      <Section title="This app">
        <LinkRow icon="information-outline" title="About" route="About" />
      </Section>
    </Screen>
  );
}
