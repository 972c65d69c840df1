import AddBarScreen from '../../screens/AddBarScreen';
import BarDetailScreen from '../../screens/BarDetailScreen';
import GeneratorScreen from '../../screens/GeneratorScreen';

export const discoverRoutes = {
  BarDetail: { component: BarDetailScreen },
  AddBar: { component: AddBarScreen },
  Generator: { component: GeneratorScreen },
};
