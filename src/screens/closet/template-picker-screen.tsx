import { useRouter } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';

import { Button } from '../../components/controls/button';
import { NavigationHeader } from '../../components/layout/navigation-header';
import { Screen } from '../../components/layout/screen';
import { capitalizeText } from '../../domain/text/capitalize-text';
import { TemplateBrowser } from '../shared/templates/template-browser';
import { TemplateTile } from '../shared/templates/template-tile';

/** The editor replaces this screen, so leaving the saved item returns to the Closet. */
export function TemplatePickerScreen(): ReactNode {
  const router = useRouter();
  const [query, setQuery] = useState('');

  /** The search text becomes the name, so it is not typed twice. */
  function handleBlankItemPress(): void {
    router.replace({ pathname: '/items/new', params: { name: capitalizeText(query.trim()) } });
  }

  const footer = (
    <Button label="Blank item" variant="secondary" icon={Plus} onPress={handleBlankItemPress} />
  );
  return (
    <Screen footer={footer}>
      <NavigationHeader title="What are you adding?" backButton="close" />
      <TemplateBrowser
        onQueryChange={setQuery}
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
