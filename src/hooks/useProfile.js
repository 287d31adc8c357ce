import { useQuery } from '@tanstack/react-query';
import { fetchProfile } from '../lib/api/profileClient';
import { PERSISTED } from '../lib/queryCache';

export const PROFILE_KEY = ['profile'];

export function useProfile() {
  return useQuery({ queryKey: PROFILE_KEY, queryFn: fetchProfile, ...PERSISTED });
}
