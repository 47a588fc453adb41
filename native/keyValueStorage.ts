import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import type {KeyValueStorage} from '../services/KeyValueStorage';

// BackupExclusion.swift and AndroidManifest.xml exclude the database from backups.
export const keyValueStorage: KeyValueStorage = createAsyncStorage('app');
