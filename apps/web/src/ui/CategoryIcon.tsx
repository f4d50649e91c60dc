import type { Category } from '@corporate-card/core/categories';
import { CATEGORY_ICON_NAMES, CATEGORY_TINTS } from '@corporate-card/core/design-tokens';
import {
  AppWindow,
  Banknote,
  BedDouble,
  BriefcaseBusiness,
  CarTaxiFront,
  CircleEllipsis,
  Fuel,
  GraduationCap,
  Laptop,
  Megaphone,
  Package,
  Plane,
  ShoppingBag,
  ShoppingBasket,
  Smartphone,
  Ticket,
  TrainFront,
  Truck,
  Utensils,
} from 'lucide-react';
import { IconTile } from './IconTile';

const ICONS = {
  AppWindow,
  Banknote,
  BedDouble,
  BriefcaseBusiness,
  CarTaxiFront,
  CircleEllipsis,
  Fuel,
  GraduationCap,
  Laptop,
  Megaphone,
  Package,
  Plane,
  ShoppingBag,
  ShoppingBasket,
  Smartphone,
  Ticket,
  TrainFront,
  Truck,
  Utensils,
};

export function CategoryIcon({ category }: { category: Category }) {
  return <IconTile icon={ICONS[CATEGORY_ICON_NAMES[category]]} tint={CATEGORY_TINTS[category]} />;
}
