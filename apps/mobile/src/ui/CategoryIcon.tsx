import type { Category } from '@corporate-card/core/categories';
import { CATEGORY_ICON_NAMES, CATEGORY_TINTS } from '@corporate-card/core/design-tokens';
import AppWindow from 'lucide-react-native/icons/app-window';
import Banknote from 'lucide-react-native/icons/banknote';
import BedDouble from 'lucide-react-native/icons/bed-double';
import BriefcaseBusiness from 'lucide-react-native/icons/briefcase-business';
import CarTaxiFront from 'lucide-react-native/icons/car-taxi-front';
import CircleEllipsis from 'lucide-react-native/icons/circle-ellipsis';
import Fuel from 'lucide-react-native/icons/fuel';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Laptop from 'lucide-react-native/icons/laptop';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Package from 'lucide-react-native/icons/package';
import Plane from 'lucide-react-native/icons/plane';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Ticket from 'lucide-react-native/icons/ticket';
import TrainFront from 'lucide-react-native/icons/train-front';
import Truck from 'lucide-react-native/icons/truck';
import Utensils from 'lucide-react-native/icons/utensils';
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

export function CategoryIcon({ category, size }: { category: Category; size?: number }) {
  return <IconTile icon={ICONS[CATEGORY_ICON_NAMES[category]]} tint={CATEGORY_TINTS[category]} size={size} />;
}
