export { FavoritesScreen as default } from '@/domains/favorite/FavoritesScreen';
