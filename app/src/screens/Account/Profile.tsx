import {profileChange} from '@click-collect/core/entities/account';
import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';
import {Block} from '../../components/Block';
import {INPUTS} from '../../components/credentialInputs';
import {FormField} from '../../components/FormField';
import {FormScreen} from '../../components/FormScreen';
import {SubmitButton} from '../../components/SubmitButton';
import {Text} from '../../components/Text';
import {useSubmit} from '../../components/useSubmit';
import {changeProfile} from '../../services/account';
import {useProfile} from '../../services/profile';
import {dismissModal, titled} from '../../utils/navigation/commands';
import {useCancelButton} from '../../utils/navigation/hooks';
import type {ScreenComponent} from '../../utils/navigation/screenProps';

export const Profile: ScreenComponent<'Account/Profile'> = ({componentId}) => {
    const {display_name} = useProfile();
    const form = useForm({resolver: zodResolver(profileChange), defaultValues: {display_name}});
    const submission = useSubmit(form, change => changeProfile(change).then(() => dismissModal(componentId)));
    useCancelButton(componentId, form.formState.isDirty);
    return (
        <FormScreen>
            <Block>
                <FormField
                    control={form.control}
                    name="display_name"
                    label="Name"
                    {...INPUTS.name}
                    enterKeyHint="done"
                    onSubmitEditing={submission.submit}
                />
                <Text variant="detail" color="muted">
                    Restaurants see this name on your orders.
                </Text>
                <SubmitButton title="Save" {...submission} />
            </Block>
        </FormScreen>
    );
};

Profile.options = titled('Profile');
