import type { ApiClient } from './apiClient';
import { fetchAllPages } from './fetchAllPages';
import type { Persona, PersonaCreate, PersonaEdit, PersonaPage } from './schema';

export function listPersonas(apiClient: ApiClient): Promise<Persona[]> {
  return fetchAllPages<PersonaPage>(apiClient, '/personas');
}

export async function createPersona(
  apiClient: ApiClient,
  persona: PersonaCreate,
): Promise<Persona> {
  const { data } = await apiClient.post<Persona>('/personas', persona);
  return data;
}

export async function updatePersona(
  apiClient: ApiClient,
  personaId: string,
  edit: PersonaEdit,
): Promise<Persona> {
  const { data } = await apiClient.patch<Persona>(`/personas/${personaId}`, edit);
  return data;
}

export async function deletePersona(apiClient: ApiClient, personaId: string): Promise<void> {
  await apiClient.delete(`/personas/${personaId}`);
}
