import { ProductDetail } from './ProductDetail';
import { ProductForm } from './ProductForm';
import { StockForm } from './StockForm';
import { StockHome } from './StockHome';

export const stockScreens = { ProductDetail, ProductForm, StockForm, StockHome };
