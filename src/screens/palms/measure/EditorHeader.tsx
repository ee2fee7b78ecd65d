import {useNavigation} from '@react-navigation/native';
import {useLayoutEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import {Button, IconButton} from '../../../components/Button';
import type {Editing} from './useEditing';

type Props = {editing: Editing; saving: boolean; onSave: () => void};

/** Puts Undo, Redo and Save in the header, which leaves the screen to the photo. */
export function EditorHeader({editing, saving, onSave}: Props) {
  const navigation = useNavigation();
  useLayoutEffect(() => {
    navigation.setOptions({
      headerRight: () => (
        <View style={styles.row}>
          <IconButton
            icon="undo"
            label="Undo"
            tone="onPrimary"
            disabled={!editing.canUndo}
            onPress={editing.undo}
          />
          <IconButton
            icon="redo"
            label="Redo"
            tone="onPrimary"
            disabled={!editing.canRedo}
            onPress={editing.redo}
          />
          <Button
            kind="outline"
            tone="onPrimary"
            title="Save"
            loading={saving}
            onPress={onSave}
            style={styles.save}
          />
        </View>
      ),
    });
  });
  return null;
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
  save: {marginHorizontal: 8, minWidth: 64},
});
