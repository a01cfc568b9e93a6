import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { useTheme } from 'styled-components/native';
import { Banner } from '../../../components/Banner';
import { useIsLargeText } from '../../../components/hooks/useIsLargeText';
import { RowGroup } from '../../../components/RowGroup';
import { contentColumnStyle } from '../../../components/screen/ContentColumn';
import { Screen } from '../../../components/screen/Screen';
import { TopBar } from '../../../components/screen/TopBar';
import { Stack } from '../../../components/Stack';
import { SwitchRow } from '../../../components/SwitchRow';
import { canUseTheme } from '../../../domain/freeLimits';
import { useIsPro } from '../../../hooks/useIsPro';
import { usePaywall } from '../../../hooks/usePaywall';
import { spacing } from '../../../theme/spacing';
import { THEMES, type Theme } from '../../../theme/themes';
import { RING_INSET, ThemeOption } from './ThemeOption';
import { useThemeSettings } from './useThemeSettings';

/** The rows that fill a phone's screen. */
const INITIAL_ROW_COUNT = 4;

export function ThemesScreen(): ReactElement {
  const navigation = useNavigation();
  const activeTheme = useTheme();
  const isPro = useIsPro();
  const openPaywall = usePaywall();
  const columnCount = useIsLargeText() ? 2 : 3;
  const { preferredTheme, followsSystem, chooseTheme, setFollowsSystem } =
    useThemeSettings();

  function renderOption({ item: theme }: { item: Theme }): ReactElement {
    const needsPro = !canUseTheme(theme.id, isPro);
    return (
      <ThemeOption
        theme={theme}
        isSelected={theme.id === activeTheme.id}
        needsPro={needsPro}
        onPress={() =>
          needsPro
            ? openPaywall('themes', () => chooseTheme(theme))
            : chooseTheme(theme)
        }
      />
    );
  }

  return (
    <Screen
      isScrollable={false}
      header={<TopBar title="Theme" onExit={navigation.goBack} />}
    >
      <FlatList
        // FlatList cannot change numColumns while mounted.
        key={columnCount}
        data={THEMES}
        numColumns={columnCount}
        initialNumToRender={INITIAL_ROW_COUNT}
        renderItem={renderOption}
        contentContainerStyle={contentColumnStyle}
        columnWrapperStyle={styles.row}
        ListHeaderComponent={
          <Stack gap="md" style={styles.header}>
            <RowGroup>
              <SwitchRow
                title="Match my phone"
                subtitle="Follow its light or dark mode"
                isOn={followsSystem}
                onChange={setFollowsSystem}
              />
            </RowGroup>
            {!canUseTheme(preferredTheme.id, isPro) && (
              <Banner
                icon={Lock}
                message={`${preferredTheme.name} comes back with Morrow Pro.`}
              />
            )}
          </Stack>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: spacing.sm, paddingBottom: spacing.md },
  row: { gap: spacing.xs, marginHorizontal: -RING_INSET },
});
