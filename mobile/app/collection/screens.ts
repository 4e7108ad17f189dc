import { CollectionHome } from './CollectionHome';
import { DeletedEntries } from './DeletedEntries';
import { EntryDetail } from './EntryDetail';
import { EntryForm } from './form/EntryForm';

export const collectionScreens = { CollectionHome, EntryForm, EntryDetail, DeletedEntries };
