import {Block} from '../../components/Block';
import {CardFields} from '../../components/CardFields';
import {FormScreen} from '../../components/FormScreen';
import {SubmitButton} from '../../components/SubmitButton';
import {TestPaymentsNotice} from '../../components/TestPaymentsNotice';
import {useSubmit} from '../../components/useSubmit';
import {useCardForm} from '../../services/cardForm';
import {saveCard} from '../../services/cards';
import {dismissModal, titled} from '../../utils/navigation/commands';
import {useCancelButton} from '../../utils/navigation/hooks';
import type {ScreenComponent} from '../../utils/navigation/screenProps';

export const NewCard: ScreenComponent<'Account/NewCard'> = ({componentId}) => {
    const form = useCardForm();
    const submission = useSubmit(form, card => saveCard(card).then(() => dismissModal(componentId)));
    useCancelButton(componentId, form.formState.isDirty);
    return (
        <FormScreen>
            <TestPaymentsNotice />
            <CardFields form={form} />
            <Block plain>
                <SubmitButton title="Save card" {...submission} />
            </Block>
        </FormScreen>
    );
};

NewCard.options = titled('New card');
