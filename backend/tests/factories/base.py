from factory.alchemy import SQLAlchemyModelFactory

from tests.support.database import session


class BaseFactory(SQLAlchemyModelFactory):
    class Meta:
        abstract = True
        sqlalchemy_session = session
        sqlalchemy_session_persistence = "commit"
