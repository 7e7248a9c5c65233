import { useRoute } from '@react-navigation/native';
import type { RouteName, Routes } from '../../types/routes';

const none = {};

export const useParams = <Name extends RouteName>() =>
  (useRoute().params ?? none) as NonNullable<Routes[Name]>;
