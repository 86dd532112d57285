import type { ScreenProps } from '../../../hooks/navigation';
import { useAction } from '../../../hooks/useAction';
import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery';
import { OptionRow } from '../../../ui/OptionRow';
import { QueryResult } from '../../../ui/QueryResult';
import { Row } from '../../../ui/Row';
import { Screen } from '../../../ui/Screen';
import { Section } from '../../../ui/Section';
import { getFeatureAccess } from '../../pro/getFeatureAccess';
import type { FeatureAccess } from '../../pro/rules/proFeatures';
import { ProBadge } from '../../pro/screens/ProBadge';
import { getActiveTheme } from '../getActiveTheme';
import { FREE_THEMES, isThemeLocked, PREMIUM_THEMES, type ThemeChoice } from '../rules/themes';
import { setTheme } from '../setTheme';
import { THEME_LABELS } from './themeLabels';
import { ThemeSwatch } from './ThemeSwatch';

export function ThemeScreen({ navigation }: ScreenProps<'Theme'>) {
  const accessQuery = useDatabaseQuery(getFeatureAccess);
  const { data: activeTheme } = useDatabaseQuery(getActiveTheme);
  const selectTheme = useAction(setTheme);

  function renderTheme(theme: ThemeChoice, access: FeatureAccess) {
    const swatch = <ThemeSwatch theme={theme} />;
    return isThemeLocked(theme, access) ? (
      <Row
        key={theme}
        title={THEME_LABELS[theme]}
        leading={swatch}
        action={<ProBadge feature="premiumThemes" />}
        onPress={() => navigation.navigate('Upgrade')}
      />
    ) : (
      <OptionRow
        key={theme}
        role="radio"
        label={THEME_LABELS[theme]}
        leading={swatch}
        isChecked={theme === activeTheme}
        onPress={() => selectTheme.run(theme)}
      />
    );
  }

  return (
    <Screen title="Theme">
      <QueryResult query={accessQuery}>
        {(access) => (
          <>
            {FREE_THEMES.map((theme) => renderTheme(theme, access))}
            <Section title="Premium dark themes">
              {PREMIUM_THEMES.map((theme) => renderTheme(theme, access))}
            </Section>
          </>
        )}
      </QueryResult>
    </Screen>
  );
}
