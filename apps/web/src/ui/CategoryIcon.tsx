import type { Category } from '@corporate-card/core/categories';
import { CATEGORY_TINTS } from '@corporate-card/core/design-tokens';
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
  type LucideIcon,
} from 'lucide-react';
import { IconTile } from './IconTile';

const CATEGORY_ICONS: Record<Category, LucideIcon> = {
  restaurants: Utensils,
  groceries: ShoppingBasket,
  hotels: BedDouble,
  flights: Plane,
  travel: TrainFront,
  taxi: CarTaxiFront,
  vehicle: Fuel,
  software: AppWindow,
  advertising: Megaphone,
  office: Package,
  electronics: Laptop,
  telecom: Smartphone,
  shipping: Truck,
  education: GraduationCap,
  services: BriefcaseBusiness,
  shopping: ShoppingBag,
  entertainment: Ticket,
  cash: Banknote,
  other: CircleEllipsis,
};

export function CategoryIcon({ category }: { category: Category }) {
  return <IconTile icon={CATEGORY_ICONS[category]} tint={CATEGORY_TINTS[category]} />;
}
