export * from './accounts';
export * from './bill';
export * from './billedDays';
export * from './words';
export { openingInput } from '../writes/accountItems';
export { bankInput } from '../writes/bankDetails';
export { perLitreField, type ItemGroup } from '../writes/itemGroups';
