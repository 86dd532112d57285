import { getSettings } from '../../../db/settings';
import type { ScreenProps } from '../../../hooks/navigation';
import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery';
import { Row } from '../../../ui/Row';
import { Screen } from '../../../ui/Screen';
import { Section } from '../../../ui/Section';
import { BackupSettingsRows } from '../../backup/screens/BackupSettingsRows';
import { DeleteAllDataRow } from '../../lock/screens/DeleteAllDataRow';
import { getActiveTheme } from '../getActiveTheme';
import { BankAlertsSection } from './BankAlertsSection';
import { THEME_LABELS } from './themeLabels';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const { data: theme = 'system' } = useDatabaseQuery(getActiveTheme);
  const { data: entitlement } = useDatabaseQuery(getSettings<'entitlement'>, 'entitlement');

  return (
    <Screen title="Settings">
      <Row
        icon="star-four-points-outline"
        iconTone="accent"
        title={entitlement?.isPro ? 'Pro is active' : 'Upgrade to Pro'}
        onPress={() => navigation.navigate('Upgrade')}
      />
      <Row
        icon="fingerprint"
        title="App lock"
        onPress={() => navigation.navigate('LockSettings')}
      />
      <Row
        icon="palette-outline"
        title="Theme"
        subtitle={THEME_LABELS[theme]}
        onPress={() => navigation.navigate('Theme')}
      />
      <Section title="Your money">
        <Row icon="bank-outline" title="Accounts" onPress={() => navigation.navigate('Accounts')} />
        <Row
          icon="shape-outline"
          title="Categories"
          onPress={() => navigation.navigate('Categories')}
        />
        <Row
          icon="percent-outline"
          title="Reward rules"
          onPress={() => navigation.navigate('RewardRules')}
        />
        <Row
          icon="calculator-variant-outline"
          title="Calculator"
          onPress={() => navigation.navigate('Calculator')}
        />
      </Section>
      <BankAlertsSection />
      <Section title="Your data">
        <Row
          icon="file-import-outline"
          title="Import a statement"
          onPress={() => navigation.navigate('Import')}
        />
        <BackupSettingsRows />
        <DeleteAllDataRow />
      </Section>
      <Section title="This app">
        <Row
          icon="information-outline"
          title="About"
          onPress={() => navigation.navigate('About')}
        />
      </Section>
    </Screen>
  );
}
