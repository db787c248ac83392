from dev.adapters import create_dev_adapters
from dev.settings import DevSettings
from kickslot.worker import create_worker

settings = DevSettings()
celery = create_worker(settings, create_dev_adapters(settings).build_adapters())
