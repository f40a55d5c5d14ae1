- headword: σκληρύνω
  rank: 4189
  partOfSpeech: verb
  senses:
    - durcir, endurcir
- headword: καρτερία
  rank: 4190
  partOfSpeech: noun
  gender: feminine
  principalParts: καρτερίας
  senses:
    - endurance, fermeté
- headword: ὕδερος
  rank: 4192
  partOfSpeech: noun
  gender: masculine
  principalParts: ὑδέρου
  senses:
    - hydropisie
- headword: διαταράσσω
  rank: 4193
  partOfSpeech: verb
  senses:
    - troubler profondément
- headword: καταφατικός
  rank: 4194
  partOfSpeech: adjective
  principalParts: καταφατική, καταφατικόν
  senses:
    - affirmatif
- headword: παρανήτη
  rank: 4196
  partOfSpeech: noun
  gender: feminine
  principalParts: παρανήτης
  senses:
    - paranète, corde voisine de la plus aiguë
- headword: δηϊόω
  rank: 4200
  partOfSpeech: verb
  senses:
    - ravager
    - tuer, massacrer
- headword: ἄνανδρος
  rank: 4206
  partOfSpeech: adjective
  principalParts: ἄνανδρον
  senses:
    - lâche
    - sans mari
- headword: ἐπαχθής
  rank: 4208
  partOfSpeech: adjective
  principalParts: ἐπαχθές
  senses:
    - pesant, pénible, odieux
- headword: ἄμικτος
  rank: 4210
  partOfSpeech: adjective
  principalParts: ἄμικτον
  senses:
    - sans mélange
    - insociable
- headword: ἐναρμόζω
  rank: 4211
  partOfSpeech: verb
  senses:
    - ajuster, adapter
- headword: νεωστί
  rank: 4212
  partOfSpeech: adverb
  senses:
    - récemment
- headword: συντήκω
  rank: 4213
  partOfSpeech: verb
  senses:
    - faire fondre
    - dépérir (au passif)
- headword: δηλαδή
  rank: 4214
  partOfSpeech: adverb
  senses:
    - évidemment
- headword: ἀναδείκνυμι
  rank: 4215
  partOfSpeech: verb
  senses:
    - montrer
    - proclamer, désigner
- headword: μνησικακέω
  rank: 4216
  partOfSpeech: verb
  senses:
    - garder rancune
- headword: ῥύσις
  rank: 4219
  partOfSpeech: noun
  gender: feminine
  principalParts: ῥύσεως
  senses:
    - écoulement, flux
- headword: εἰσποιέω
  rank: 4221
  partOfSpeech: verb
  senses:
    - donner en adoption
    - introduire
- headword: πεῖ
  rank: 4222
  partOfSpeech: noun
  gender: neuter
  senses:
    - pi (nom de la lettre π)
- headword: ἁπτός
  rank: 4223
  partOfSpeech: adjective
  principalParts: ἁπτή, ἁπτόν
  senses:
    - tangible, palpable
- headword: ἐξιλάσκομαι
  rank: 4225
  partOfSpeech: verb
  senses:
    - apaiser, se rendre favorable
    - expier
- headword: πρηνής
  rank: 4226
  partOfSpeech: adjective
  principalParts: πρηνές
  senses:
    - penché en avant, face contre terre
- headword: περαιόω
  rank: 4229
  partOfSpeech: verb
  senses:
    - faire traverser
    - traverser (au passif)
- headword: οὔτοι
  rank: 4230
  partOfSpeech: adverb
  senses:
    - certes non
- headword: σφαλερός
  rank: 4232
  partOfSpeech: adjective
  principalParts: σφαλερά, σφαλερόν
  senses:
    - glissant, dangereux
    - incertain
- headword: μεταλλάσσω
  rank: 4233
  partOfSpeech: verb
  senses:
    - changer, échanger
    - mourir
- headword: παρέπομαι
  rank: 4234
  partOfSpeech: verb
  senses:
    - accompagner, suivre de près
- headword: δακνώδης
  rank: 4235
  partOfSpeech: adjective
  principalParts: δακνῶδες
  senses:
    - mordant, piquant
- headword: ἐγχείρησις
  rank: 4236
  partOfSpeech: noun
  gender: feminine
  principalParts: ἐγχειρήσεως
  senses:
    - entreprise
    - opération, dissection
- headword: ὑλικός
  rank: 4237
  partOfSpeech: adjective
  principalParts: ὑλική, ὑλικόν
  senses:
    - matériel
- headword: ἀέξω
  rank: 4239
  partOfSpeech: verb
  senses:
    - accroître, faire grandir
- headword: σκαιός
  rank: 4240
  partOfSpeech: adjective
  principalParts: σκαιά, σκαιόν
  senses:
    - gauche
    - maladroit, grossier
- headword: ἀναρπάζω
  rank: 4241
  partOfSpeech: verb
  senses:
    - enlever, arracher
- headword: ὀϊστός
  rank: 4242
  partOfSpeech: noun
  gender: masculine
  principalParts: ὀϊστοῦ
  senses:
    - flèche
- headword: προφαίνω
  rank: 4243
  partOfSpeech: verb
  senses:
    - faire paraître
    - annoncer d'avance
- headword: ταμιεύω
  rank: 4248
  partOfSpeech: verb
  senses:
    - administrer, être trésorier
    - mettre en réserve
- headword: ἐπικίνδυνος
  rank: 4252
  partOfSpeech: adjective
  principalParts: ἐπικίνδυνον
  senses:
    - dangereux
    - en danger
- headword: βούλημα
  rank: 4255
  partOfSpeech: noun
  gender: neuter
  principalParts: βουλήματος
  senses:
    - intention, volonté
- headword: ἐπισφαλής
  rank: 4256
  partOfSpeech: adjective
  principalParts: ἐπισφαλές
  senses:
    - instable, dangereux
- headword: διηθέω
  rank: 4257
  partOfSpeech: verb
  senses:
    - filtrer
- headword: γεννητικός
  rank: 4258
  partOfSpeech: adjective
  principalParts: γεννητική, γεννητικόν
  senses:
    - capable d'engendrer, générateur
- headword: προσδοκία
  rank: 4259
  partOfSpeech: noun
  gender: feminine
  principalParts: προσδοκίας
  senses:
    - attente
