import { useRouter } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { Keyboard } from 'react-native';

import { editEntry } from '@/actions/editEntry';
import { AdjustView } from '@/components/adjust/AdjustView';
import { IconButton } from '@/components/common/IconButton';
import { DateDialog } from '@/components/date/DateDialog';
import { type Entry, type EntryEdit, getPhotoSize } from '@/domain/journal/entry';
import { useAppContext } from '@/hooks/useAppContext';
import { useAsyncTask } from '@/hooks/useAsyncTask';
import { useFileUri } from '@/hooks/useFileUri';
import { useToday } from '@/hooks/useToday';

import { type MenuItem, PopupMenu } from './PopupMenu';

type ModalName = 'menu' | 'date' | 'adjust';

interface EntryMenuProps {
  entry: Entry;
}

/** The More button, its menu, and the editors that the menu opens. */
export function EntryMenu({ entry }: EntryMenuProps): ReactElement {
  const context = useAppContext();
  const router = useRouter();
  const today = useToday();
  const photoUri = useFileUri(entry.photoPath);
  const { runTask } = useAsyncTask('editEntry', "The change couldn't be saved");
  const [visibleModal, setVisibleModal] = useState<ModalName | null>(null);

  function openMenu(): void {
    Keyboard.dismiss();
    setVisibleModal('menu');
  }

  function closeModal(): void {
    setVisibleModal(null);
  }

  function openExport(): void {
    closeModal();
    router.navigate({ pathname: '/export', params: { id: entry.id } });
  }

  /** The editor stays open after a failed write, so that the change is not lost. */
  function saveEdit(edit: EntryEdit): void {
    void runTask(async () => {
      await editEntry(context, entry.id, edit);
      closeModal();
    });
  }

  const items: MenuItem[] = [
    {
      label: 'Change date',
      icon: 'calendar-blank-outline',
      onPress: () => setVisibleModal('date'),
    },
    { label: 'Adjust tilt', icon: 'vector-line', onPress: () => setVisibleModal('adjust') },
    { label: 'Export', icon: 'image-multiple-outline', onPress: openExport },
  ];

  return (
    <>
      <IconButton icon="dots-horizontal" label="More" onPress={openMenu} />
      <PopupMenu isVisible={visibleModal === 'menu'} items={items} onDismiss={closeModal} />
      <DateDialog
        isVisible={visibleModal === 'date'}
        entryDate={entry.entryDate}
        today={today}
        onSelect={(entryDate) => saveEdit({ entryDate })}
        onDismiss={closeModal}
      />
      {visibleModal === 'adjust' && (
        <AdjustView
          photo={{ uri: photoUri, ...getPhotoSize(entry) }}
          measurement={entry}
          onDone={({ angleDeg, horizonY, horizonVisibleX }) =>
            saveEdit({ angleDeg, horizonY, horizonVisibleX })
          }
          onClose={closeModal}
        />
      )}
    </>
  );
}
