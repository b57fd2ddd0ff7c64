import { useRouter } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import { Button } from '../../components/controls/button';
import { NavigationHeader } from '../../components/layout/headers';
import { Screen } from '../../components/layout/screen';
import { TemplateBrowser } from '../shared/templates/template-browser';
import { TemplateTile } from '../shared/templates/template-tile';

/** The editor replaces this screen, so leaving the saved item returns to the Closet. */
export function TemplatePickerScreen(): ReactNode {
  const router = useRouter();
  const footer = (
    <Button
      label="Blank item"
      variant="secondary"
      icon={Plus}
      onPress={() => router.replace('/items/new')}
    />
  );
  return (
    <Screen footer={footer}>
      <NavigationHeader title="What are you adding?" backButton="close" />
      <TemplateBrowser
        renderTile={(template, size) => (
          <TemplateTile
            template={template}
            size={size}
            onPress={() => router.replace(`/items/new?templateId=${template.id}`)}
          />
        )}
      />
    </Screen>
  );
}
