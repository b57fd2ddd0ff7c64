import { useAtomValue } from 'jotai';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/app-text';
import { SearchField } from '../../components/controls/search-field';
import { RadioRow } from '../../components/layout/list-row';
import { NavigationHeader } from '../../components/layout/navigation-header';
import { NoResultsState } from '../../components/layout/no-results-state';
import { Screen } from '../../components/layout/screen';
import { ScreenList } from '../../components/layout/screen-list';
import { createThemedStyles } from '../../components/theme/theme';
import { RADII, SCREEN_MARGIN } from '../../components/theme/tokens';
import { useGoBack } from '../../components/use-go-back';
import { searchCurrencies, type Currency } from '../../domain/settings/currencies';
import { settingsAtom } from '../../state/wardrobe-atoms';
import { useSettingsUpdate } from '../shared/use-settings-update';

const ESTIMATED_ROW_HEIGHT = 63;

export function CurrencyScreen(): ReactNode {
  const styles = useStyles();
  const { currency: selectedCode } = useAtomValue(settingsAtom);
  const [query, setQuery] = useState('');
  // The order stays fixed during the exit transition after a selection.
  const [initialCode] = useState(selectedCode);
  const currencies = searchCurrencies(query, initialCode);

  return (
    <Screen>
      <NavigationHeader title="Currency" />
      <View style={styles.header}>
        <SearchField label="Search currency or country" value={query} onChange={setQuery} />
        <AppText variant="caption" color="textSecondary" align="center" maxFontSizeMultiplier={1.3}>
          {"Your prices won't be converted"}
        </AppText>
      </View>
      {currencies.length > 0 ? (
        <ScreenList
          scrollResetKey={query}
          data={currencies}
          keyExtractor={({ code }) => code}
          renderItem={({ item }) => <CurrencyRow currency={item} />}
          estimatedItemSize={ESTIMATED_ROW_HEIGHT}
        />
      ) : (
        <NoResultsState
          title="No currency found"
          message="Try a country, or a three-letter code such as EUR."
          action={{ label: 'Show all currencies', onPress: () => setQuery('') }}
        />
      )}
    </Screen>
  );
}

function CurrencyRow({ currency: { code, name, description } }: { currency: Currency }): ReactNode {
  const styles = useStyles();
  const goBack = useGoBack();
  const commitSettings = useSettingsUpdate();
  const isSelected = useAtomValue(settingsAtom).currency === code;

  async function handlePress(): Promise<void> {
    const { status } = await commitSettings({ currency: code });
    if (status === 'committed') goBack();
  }

  const codeBadge = (
    <View aria-hidden style={styles.codeBadge}>
      <AppText variant="captionMedium" color="accent" maxFontSizeMultiplier={1.2}>
        {code}
      </AppText>
    </View>
  );
  return (
    <View style={styles.row}>
      <RadioRow
        leading={codeBadge}
        leadingText={code}
        label={name}
        description={description}
        isSelected={isSelected}
        onPress={handlePress}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: { paddingHorizontal: SCREEN_MARGIN, paddingVertical: 4, gap: 8 },
  row: { borderBottomWidth: 1, borderBottomColor: colors.border },
  codeBadge: {
    minWidth: 52,
    padding: 8,
    alignItems: 'center',
    borderRadius: RADII.thumbnail,
    backgroundColor: colors.accentBackground,
  },
}));
