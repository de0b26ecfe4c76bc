import {en} from './locales/en';
import {es} from './locales/es';
import {ptBR} from './locales/pt-BR';

export const RESOURCES = {en, 'pt-BR': ptBR, es};

export type Language = keyof typeof RESOURCES;
export type Namespace = keyof typeof en;

export const LANGUAGES = Object.keys(RESOURCES) as Language[];
export const NAMESPACES = Object.keys(en) as Namespace[];
export const DEFAULT_LANGUAGE: Language = 'en';
