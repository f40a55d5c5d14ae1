- headword: νυνδή
  rank: 3126
  partOfSpeech: adverb
  morphology: { corpusLemma: νυνδί }
  senses:
    - tout à l'heure, il y a un instant
- headword: αὐτάρκως
  rank: 3463
  partOfSpeech: adverb
  morphology: { corpusLemma: αὔταρκος }
  senses:
    - suffisamment
    - en se suffisant à soi-même
- headword: ἀραῖος
  rank: 3653
  partOfSpeech: adjective
  principalParts: ἀραία, ἀραῖον
  senses:
    - maudit
    - qui apporte la malédiction, funeste
- headword: ἰδέ
  rank: 4526
  partOfSpeech: conjunction
  senses:
    - et (dans l'épopée)
- headword: καστόριος
  rank: 4970
  partOfSpeech: adjective
  principalParts: καστορία, καστόριον
  morphology: { corpusLemma: καστορίδες }
  senses:
    - de castor
    - du héros Castor (en parlant d'une race de chiens de chasse)
- headword: ῥύομαι
  rank: 5260
  partOfSpeech: verb
  senses:
    - sauver, délivrer
    - protéger
- headword: μετεῖπον
  rank: 5687
  partOfSpeech: verb
  morphology: { corpusLemma: μεταλέγω }
  senses:
    - prendre la parole parmi (aoriste, dans l'épopée)
- headword: ἀναμέσον
  rank: 6039
  partOfSpeech: preposition
  senses:
    - entre, au milieu de (souvent écrit ἀνὰ μέσον)
- headword: ἰξύα
  rank: 6141
  partOfSpeech: noun
  gender: feminine
  principalParts: ἰξύας
  senses:
    - taille, bas du dos (autre forme de ἰξύς)
- headword: ἴησις
  rank: 6371
  partOfSpeech: noun
  gender: feminine
  principalParts: ἰήσιος
  senses:
    - guérison, traitement (forme ionienne de ἴασις)
- headword: διχῇ
  rank: 8039
  partOfSpeech: adverb
  morphology: { corpusLemma: διχή }
  senses:
    - en deux
    - de deux manières
- headword: ὑπεῖπον
  rank: 8267
  partOfSpeech: verb
  morphology: { corpusLemma: ὑπολέγω }
  senses:
    - dire en préambule (aoriste)
    - ajouter, suggérer
- headword: ἔμφυσις
  rank: 8339
  partOfSpeech: noun
  gender: feminine
  principalParts: ἐμφύσεως
  senses:
    - insertion, point d'attache (en anatomie)
- headword: μελάνθιον
  rank: 8699
  partOfSpeech: noun
  gender: neuter
  principalParts: μελανθίου
  morphology: { corpusLemma: μελάνθιος }
  senses:
    - nigelle, cumin noir
- headword: ὠμιαῖος
  rank: 8944
  partOfSpeech: adjective
  principalParts: ὠμιαία, ὠμιαῖον
  morphology: { corpusLemma: ὠμιαία }
  senses:
    - de l'épaule
- headword: σύνοχος
  rank: 9027
  partOfSpeech: adjective
  principalParts: σύνοχον
  morphology: { corpusLemma: συνοχος }
  senses:
    - continu (en parlant d'une fièvre)
    - qui s'accorde avec
