import {useEffect, useRef} from 'react';
import {shallowEqual} from 'react-redux';
import {useDependencies} from '@core/dependencies';
import {useAppSelector} from '@shared/hooks';
import type {RootState} from '@shared/types';
import {selectVoiceDrafts} from '../services/voiceDraftsSlice';

/**
 * Deletes a stored file once neither the send queue nor a voice draft refers to it.
 * At launch it also deletes the files that a terminated process left behind.
 */
export function useStoredFileCleanup(
  selectQueuedFileNames: (state: RootState) => string[],
): void {
  const {fileSystem, crashReporter} = useDependencies();
  const usedNames = useAppSelector(
    state => [
      ...selectQueuedFileNames(state),
      ...Object.values(selectVoiceDrafts(state)).map(draft => draft.fileName),
    ],
    shallowEqual,
  );
  const previousNames = useRef<string[]>(null);

  useEffect(() => {
    // After launch the directory is not listed: it may hold a file that is about to be queued.
    async function deleteUnusedFiles(candidateNames: string[] | null) {
      const names = candidateNames ?? (await fileSystem.listFileNames());
      const unusedNames = names.filter(name => !usedNames.includes(name));
      await Promise.all(unusedNames.map(name => fileSystem.deleteFile(name)));
    }

    deleteUnusedFiles(previousNames.current).catch(error =>
      crashReporter.recordError(error),
    );
    previousNames.current = usedNames;
  }, [usedNames, fileSystem, crashReporter]);
}
