import { useServices } from '../services/ServicesContext';

/**
 * @param {import('../api/generated/schema').components['schemas']['ImageResponse']} [image]
 * @param {'list'|'detail'} size
 */
export function useImageUrl(image, size) {
  const { apiBaseUrl } = useServices();
  return image ? `${apiBaseUrl}${image[`${size}Url`]}` : null;
}
