export * from './appearance';
export * from './libraryThemes';
