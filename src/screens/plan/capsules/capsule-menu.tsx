import { useRouter } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';

import type { Capsule } from '../../../domain/capsules/capsule';
import { deleteCapsule, restoreCapsule } from '../../../domain/capsules/capsule-transitions';
import { useAppActions } from '../../../state/use-app-actions';
import { RecordMenu } from '../../shared/record-menu';

export function CapsuleMenu({ capsule: { id, name } }: { capsule: Capsule }): ReactNode {
  const router = useRouter();
  const { commitWithUndo } = useAppActions();
  return (
    <RecordMenu
      subject="Capsule"
      name={name}
      actions={[
        {
          label: 'Edit capsule',
          description: 'Name, season, size and targets',
          icon: Pencil,
          onPress: () => router.navigate(`/capsules/${id}/edit`),
        },
      ]}
      deletionMessage="Its pieces stay in your closet."
      onDelete={() =>
        commitWithUndo((wardrobe) => deleteCapsule(wardrobe, id), {
          message: `Deleted ${name}`,
          undo: restoreCapsule,
        })
      }
    />
  );
}
