import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useNotifications } from '@/entities/notification';
import { flattenPages } from '@/shared/api/pagination';
import { buildListItems } from '../model/sections';

/** The list's items, refetched each time the tab gets focus. */
export function useNotificationList() {
  const query = useNotifications();
  const { refetch } = query;

  useFocusEffect(useCallback(() => void refetch({ cancelRefetch: false }), [refetch]));

  return { query, items: buildListItems(flattenPages(query.data)) };
}
