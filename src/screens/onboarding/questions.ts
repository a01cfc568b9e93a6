import Joi from 'joi';
import type { LucideIcon } from 'lucide-react-native';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ComponentType } from 'react';
import {
  createGoalSchema,
  createStartSchema,
  labelSchema,
  reasonSchema,
  rulesSchema,
  type SetupValues,
} from '../../domain/setup';
import type { FieldsProps } from '../common/setup/FieldsProps';
import { GoalFields } from '../common/setup/GoalFields';
import { LabelFields } from '../common/setup/LabelFields';
import { ReasonFields } from '../common/setup/ReasonFields';
import { ReminderFields } from '../common/setup/ReminderFields';
import { RulesFields } from '../common/setup/RulesFields';
import { StartFields } from '../common/setup/StartFields';

interface Question {
  title: string;
  description: string;
  Fields: ComponentType<FieldsProps<SetupValues>>;
  getSchema(values: SetupValues, now: Date): Joi.ObjectSchema;
  notice?: { icon: LucideIcon; message: string };
}

export const QUESTIONS: readonly Question[] = [
  {
    title: 'Who are you keeping your distance from?',
    description:
      "An initial or a nickname is enough. You don't have to see their name.",
    Fields: LabelFields,
    getSchema: () => labelSchema,
    notice: {
      icon: Smartphone,
      message:
        'Your answers stay on this phone, with no backup. If you lose the phone or remove Morrow, they are gone too.',
    },
  },
  {
    title: 'When does your count start?',
    description: 'A close guess is fine. You can change it later.',
    Fields: StartFields,
    getSchema: createStartSchema,
  },
  {
    title: 'Why are you staying away?',
    description:
      'You will see these words first whenever you want to reach out.',
    Fields: ReasonFields,
    getSchema: () => reasonSchema,
  },
  {
    title: 'What does no contact mean for you?',
    description: 'Add up to ten rules that you can keep, or none for now.',
    Fields: RulesFields,
    getSchema: () => rulesSchema,
  },
  {
    title: 'Would a goal help?',
    description: 'Your count carries on after you reach it.',
    Fields: GoalFields,
    getSchema: createGoalSchema,
  },
  {
    title: 'Would you like a nightly reminder?',
    description:
      'Each night, Morrow asks how the day went. It takes under a minute.',
    Fields: ReminderFields,
    getSchema: () => Joi.object(),
    notice: {
      icon: BellRing,
      message:
        "Reminders show Morrow's name and say “Tonight's check” or “A new milestone”. They never show your count or anything you wrote.",
    },
  },
];
