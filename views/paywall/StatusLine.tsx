import {describeAccess} from '../../components/access/describeAccess';
import {AppText} from '../../components/AppText';
import {useAccessSelector} from '../../helpers/useAccessState';

export const StatusLine = () => {
  const {title} = useAccessSelector(describeAccess);
  return (
    <AppText variant="detail" color="textSecondary" isCentered>
      {title}
    </AppText>
  );
};
