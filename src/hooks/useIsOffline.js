import { useSelector } from 'react-redux';
import { selectIsOffline } from '../store/connectivitySlice';

export const useIsOffline = () => useSelector(selectIsOffline);
