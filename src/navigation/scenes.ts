import type {ComponentType} from 'react';

import {ProfileScene} from '@/scenes/profile';

import type {SceneParamList, SceneProps, TabParamList} from './types';

export const TAB_SCENES: {[Name in keyof TabParamList]?: ComponentType} = {
  Profile: ProfileScene,
};

export const STACK_SCENES: {
  [Name in keyof SceneParamList]?: ComponentType<SceneProps<Name>>;
} = {};
