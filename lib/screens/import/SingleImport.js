import {useNavigation} from '@react-navigation/native';
import Route from 'lucide-react-native/icons/route';
import {useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';

import {Button, Header, Screen, WarningList} from '../../components';
import {listFileWarnings} from '../../importer';
import {createUniqueName} from '../../project/names';
import {addProject, selectProjectNames} from '../../store/library';
import EntryPreview from './EntryPreview';
import {useFinishImport} from './use-finish-import';

/** Previews the only project of a file, and saves it as a new one. */
export default function SingleImport({result, fileName}) {
  const [entry] = result.entries;
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const finishImport = useFinishImport();
  const usedNames = useSelector(selectProjectNames);
  // Chosen once, because the save makes this name a used one.
  const [name] = useState(() =>
    createUniqueName(entry.project.name, usedNames),
  );
  const [isSaving, setIsSaving] = useState(false);

  async function saveEntry() {
    setIsSaving(true);
    const project = await dispatch(addProject(entry.project));
    if (project) {
      await finishImport({notice: 'Saved to your pieces', projects: [project]});
    } else {
      setIsSaving(false);
    }
  }

  return (
    <Screen
      isWide
      header={
        <Header
          title="Import"
          actions={
            <Button
              isCompact
              label="See how"
              icon={Route}
              onPress={() => navigation.push('Trace', {project: entry.project})}
            />
          }
        />
      }
      footer={
        <Button
          variant="primary"
          label="Save as a new piece"
          isBusy={isSaving}
          onPress={saveEntry}
        />
      }>
      <EntryPreview entry={entry} name={name} fileName={fileName}>
        <WarningList warnings={listFileWarnings(result)} />
      </EntryPreview>
    </Screen>
  );
}
