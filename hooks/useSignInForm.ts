import { object, string } from 'yup';
import { signIn } from '../services/signIn';
import { field, problem } from '../types/fields';
import { useForm } from './useForm';

const schema = object({ identifier: field.name(254).lowercase(), password: string().required(problem('required')) });

export const useSignInForm = () =>
  useForm({ initialValues: { identifier: '', password: '' }, schema, onSubmit: signIn });
