import { ImportSuppliers } from './ImportSuppliers';
import { SupplierForm } from './SupplierForm';
import { SupplierList } from './SupplierList';

export const supplierScreens = { SupplierList, SupplierForm, ImportSuppliers };
