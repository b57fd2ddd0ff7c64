import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/app-text';
import { ListRow } from '../../components/layout/list-row';
import { NavigationHeader } from '../../components/layout/navigation-header';
import { Screen } from '../../components/layout/screen';
import { ScreenList } from '../../components/layout/screen-list';
import { Sheet } from '../../components/overlays/sheet';
import { createThemedStyles } from '../../components/theme/theme';
// Written by `npm run licenses`.
import LICENSE_NOTICES from './license-notices.json';

type LicenseNotice = (typeof LICENSE_NOTICES)[number];

const ESTIMATED_ROW_HEIGHT = 63;

export function LicensesScreen(): ReactNode {
  const styles = useStyles();
  const [openNotice, setOpenNotice] = useState<LicenseNotice | null>(null);
  return (
    <Screen>
      <NavigationHeader title="Licenses" />
      <ScreenList
        data={LICENSE_NOTICES}
        keyExtractor={({ name }) => name}
        renderItem={({ item: notice }) => (
          <View style={styles.row}>
            <ListRow
              label={notice.name}
              description={notice.license}
              onPress={() => setOpenNotice(notice)}
            />
          </View>
        )}
        estimatedItemSize={ESTIMATED_ROW_HEIGHT}
        ListHeaderComponent={
          <View style={styles.introduction}>
            <AppText color="textSecondary">
              Wardrobe is built on work that others share freely. Thank you to all of them.
            </AppText>
          </View>
        }
      />
      {openNotice && (
        <Sheet title={openNotice.name} onClose={() => setOpenNotice(null)}>
          <AppText variant="small" color="textSecondary">
            {openNotice.text}
          </AppText>
        </Sheet>
      )}
    </Screen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  introduction: { paddingVertical: 8 },
  row: { borderBottomWidth: 1, borderBottomColor: colors.border },
}));
