export * from './columns';
export * from './file';
export * from './list';
export * from './sheet';
export * from './supplierCells';
export * from './suppliers';
export * from './text';
export * from './write';
