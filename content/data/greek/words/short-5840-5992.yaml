- headword: προκινδυνεύω
  rank: 5840
  partOfSpeech: verb
  senses:
    - s'exposer le premier, combattre pour
- headword: καινοτομέω
  rank: 5841
  partOfSpeech: verb
  senses:
    - innover
- headword: ἐκταράσσω
  rank: 5843
  partOfSpeech: verb
  senses:
    - troubler profondément
- headword: σύνεγγυς
  rank: 5844
  partOfSpeech: adverb
  senses:
    - tout près
- headword: κλύσμα
  rank: 5845
  partOfSpeech: noun
  gender: neuter
  principalParts: κλύσματος
  senses:
    - lavement
    - rivage battu par les flots
- headword: ἔκκλισις
  rank: 5846
  partOfSpeech: noun
  gender: feminine
  principalParts: ἐκκλίσεως
  senses:
    - aversion, action d'éviter
    - déviation
- headword: ἀποπληξία
  rank: 5847
  partOfSpeech: noun
  gender: feminine
  principalParts: ἀποπληξίας
  senses:
    - attaque de paralysie
  descendants: [apoplexie]
- headword: ἐγχειρίδιον
  rank: 5848
  partOfSpeech: noun
  gender: neuter
  principalParts: ἐγχειριδίου
  senses:
    - poignard
    - manuel
- headword: ἀσχημοσύνη
  rank: 5849
  partOfSpeech: noun
  gender: feminine
  principalParts: ἀσχημοσύνης
  senses:
    - inconvenance, indécence
    - laideur
- headword: φαλάγγιον
  rank: 5851
  partOfSpeech: noun
  gender: neuter
  principalParts: φαλαγγίου
  senses:
    - araignée venimeuse
- headword: προσφωνέω
  rank: 5855
  partOfSpeech: verb
  senses:
    - adresser la parole à
    - dédier
- headword: ἐρετμόν
  rank: 5856
  partOfSpeech: noun
  gender: neuter
  principalParts: ἐρετμοῦ
  senses:
    - rame
- headword: αὖος
  rank: 5858
  partOfSpeech: adjective
  principalParts: αὔη, αὖον
  senses:
    - sec, desséché
- headword: φόρτος
  rank: 5860
  partOfSpeech: noun
  gender: masculine
  principalParts: φόρτου
  senses:
    - charge, cargaison
- headword: ἄροτρον
  rank: 5863
  partOfSpeech: noun
  gender: neuter
  principalParts: ἀρότρου
  senses:
    - charrue, araire
- headword: ἐπόμνυμι
  rank: 5864
  partOfSpeech: verb
  senses:
    - jurer, prêter serment
- headword: ἐπαμύνω
  rank: 5865
  partOfSpeech: verb
  senses:
    - secourir, défendre
- headword: πταῖσμα
  rank: 5867
  partOfSpeech: noun
  gender: neuter
  principalParts: πταίσματος
  senses:
    - faux pas, faute
    - échec
- headword: προσοράω
  rank: 5868
  partOfSpeech: verb
  senses:
    - regarder
- headword: ἐπιτίμιον
  rank: 5870
  partOfSpeech: noun
  gender: neuter
  principalParts: ἐπιτιμίου
  senses:
    - peine, amende
- headword: ἄφοβος
  rank: 5872
  partOfSpeech: adjective
  principalParts: ἄφοβον
  senses:
    - sans peur
- headword: ἐκτροπή
  rank: 5873
  partOfSpeech: noun
  gender: feminine
  principalParts: ἐκτροπῆς
  senses:
    - déviation, détour
    - digression
- headword: τεκνόω
  rank: 5874
  partOfSpeech: verb
  senses:
    - engendrer, avoir des enfants
- headword: στρωμνή
  rank: 5876
  partOfSpeech: noun
  gender: feminine
  principalParts: στρωμνῆς
  senses:
    - couche, lit
    - couverture
- headword: ἀγοραῖος
  rank: 5877
  partOfSpeech: adjective
  principalParts: ἀγοραία, ἀγοραῖον
  senses:
    - de l'agora, du marché
    - vulgaire
- headword: ἵππαρχος
  rank: 5878
  partOfSpeech: noun
  gender: masculine
  principalParts: ἱππάρχου
  senses:
    - commandant de cavalerie
  descendants: [hipparque]
- headword: συνήδομαι
  rank: 5879
  partOfSpeech: verb
  senses:
    - se réjouir avec, féliciter
- headword: συμπεραίνω
  rank: 5880
  partOfSpeech: verb
  senses:
    - achever
    - conclure
- headword: ἀνακαλύπτω
  rank: 5881
  partOfSpeech: verb
  senses:
    - dévoiler, découvrir
- headword: εἰσαγγέλλω
  rank: 5883
  partOfSpeech: verb
  senses:
    - annoncer
    - dénoncer, accuser
- headword: ἐκχωρέω
  rank: 5884
  partOfSpeech: verb
  senses:
    - se retirer, céder la place
- headword: καταπολεμέω
  rank: 5885
  partOfSpeech: verb
  senses:
    - vaincre à la guerre
- headword: ἀνδρικός
  rank: 5886
  partOfSpeech: adjective
  principalParts: ἀνδρική, ἀνδρικόν
  senses:
    - viril, courageux
- headword: ὑποδέω
  rank: 5888
  partOfSpeech: verb
  senses:
    - chausser
    - se chausser (au moyen)
- headword: πλεονέκτημα
  rank: 5889
  partOfSpeech: noun
  gender: neuter
  principalParts: πλεονεκτήματος
  senses:
    - avantage, supériorité
- headword: πύρινος
  rank: 5890
  partOfSpeech: adjective
  principalParts: πυρίνη, πύρινον
  senses:
    - de feu
    - de froment (homonyme)
- headword: ἀρρώστημα
  rank: 5891
  partOfSpeech: noun
  gender: neuter
  principalParts: ἀρρωστήματος
  senses:
    - maladie, infirmité
- headword: συμφορέω
  rank: 5893
  partOfSpeech: verb
  senses:
    - rassembler, entasser
- headword: καταγγέλλω
  rank: 5894
  partOfSpeech: verb
  senses:
    - annoncer, proclamer
    - dénoncer
- headword: στερέωμα
  rank: 5895
  partOfSpeech: noun
  gender: neuter
  principalParts: στερεώματος
  senses:
    - firmament
    - corps solide, appui
- headword: ἰσχυρίζομαι
  rank: 5897
  partOfSpeech: verb
  senses:
    - affirmer avec force
    - s'appuyer sur
- headword: ἐπηρεάζω
  rank: 5898
  partOfSpeech: verb
  senses:
    - chercher à nuire, malmener
- headword: μεγαλόφρων
  rank: 5899
  partOfSpeech: adjective
  principalParts: μεγαλόφρον
  senses:
    - magnanime
    - fier
- headword: συμπείθω
  rank: 5900
  partOfSpeech: verb
  senses:
    - persuader, aider à convaincre
- headword: συμπάσχω
  rank: 5901
  partOfSpeech: verb
  senses:
    - souffrir avec, compatir
- headword: καταθύω
  rank: 5902
  partOfSpeech: verb
  senses:
    - sacrifier
- headword: ἀκανθώδης
  rank: 5903
  partOfSpeech: adjective
  principalParts: ἀκανθῶδες
  senses:
    - épineux
- headword: προδηλόω
  rank: 5904
  partOfSpeech: verb
  senses:
    - montrer d'avance
- headword: ἱμείρω
  rank: 5905
  partOfSpeech: verb
  senses:
    - désirer
- headword: ἐντρέπω
  rank: 5907
  partOfSpeech: verb
  senses:
    - faire honte
    - se soucier de, respecter (au passif)
- headword: ἐναλίγκιος
  rank: 5908
  partOfSpeech: adjective
  principalParts: ἐναλίγκιον
  senses:
    - semblable
- headword: ῥοιά
  rank: 5911
  partOfSpeech: noun
  gender: feminine
  principalParts: ῥοιᾶς
  senses:
    - grenade (fruit)
    - grenadier
- headword: παραλέγω
  rank: 5913
  partOfSpeech: verb
  senses:
    - divaguer
    - longer la côte (au moyen)
    - se coucher auprès de (au moyen)
- headword: χάζομαι
  rank: 5915
  partOfSpeech: verb
  morphology: { corpusLemma: χάζω }
  senses:
    - reculer, se retirer
- headword: χαράδρα
  rank: 5917
  partOfSpeech: noun
  gender: feminine
  principalParts: χαράδρας
  senses:
    - ravin
    - torrent
- headword: ἀτενής
  rank: 5919
  partOfSpeech: adjective
  principalParts: ἀτενές
  senses:
    - tendu, attentif
    - inflexible
- headword: διαπλέκω
  rank: 5922
  partOfSpeech: verb
  senses:
    - tresser, entrelacer
- headword: ἔννομος
  rank: 5924
  partOfSpeech: adjective
  principalParts: ἔννομον
  senses:
    - légal, légitime
- headword: αἰθέριος
  rank: 5925
  partOfSpeech: adjective
  principalParts: αἰθερία, αἰθέριον
  senses:
    - céleste, de l'éther
  descendants: [éthéré]
- headword: καθάρσιος
  rank: 5927
  partOfSpeech: adjective
  principalParts: καθάρσιον
  senses:
    - purificateur
- headword: ποθεινός
  rank: 5930
  partOfSpeech: adjective
  principalParts: ποθεινή, ποθεινόν
  senses:
    - désiré, regretté
- headword: ἀντερείδω
  rank: 5931
  partOfSpeech: verb
  senses:
    - appuyer contre, résister
- headword: βληχρός
  rank: 5932
  partOfSpeech: adjective
  principalParts: βληχρά, βληχρόν
  senses:
    - faible, léger
- headword: ἐπιφημίζω
  rank: 5934
  partOfSpeech: verb
  senses:
    - attribuer, donner pour nom
    - consacrer
- headword: πειθαρχέω
  rank: 5935
  partOfSpeech: verb
  senses:
    - obéir
- headword: ἀποσῴζω
  rank: 5937
  partOfSpeech: verb
  senses:
    - sauver, ramener sain et sauf
- headword: εἰσαγγελία
  rank: 5938
  partOfSpeech: noun
  gender: feminine
  principalParts: εἰσαγγελίας
  senses:
    - accusation pour crime contre l'État
  descendants: [eisangélie]
- headword: αὐτομολέω
  rank: 5939
  partOfSpeech: verb
  senses:
    - déserter, passer à l'ennemi
- headword: ἀποδέρω
  rank: 5940
  partOfSpeech: verb
  senses:
    - écorcher
- headword: ἁλυκός
  rank: 5941
  partOfSpeech: adjective
  principalParts: ἁλυκή, ἁλυκόν
  senses:
    - salé
- headword: ὀλίγιστος
  rank: 5942
  partOfSpeech: adjective
  principalParts: ὀλιγίστη, ὀλίγιστον
  senses:
    - le moins nombreux, très petit
- headword: διάτασις
  rank: 5944
  partOfSpeech: noun
  gender: feminine
  principalParts: διατάσεως
  senses:
    - tension, distension
- headword: πήρωσις
  rank: 5946
  partOfSpeech: noun
  gender: feminine
  principalParts: πηρώσεως
  senses:
    - infirmité, mutilation
- headword: μετάβασις
  rank: 5947
  partOfSpeech: noun
  gender: feminine
  principalParts: μεταβάσεως
  senses:
    - passage, changement
- headword: ἐξαριθμέω
  rank: 5950
  partOfSpeech: verb
  senses:
    - dénombrer, énumérer
- headword: παραλογίζομαι
  rank: 5951
  partOfSpeech: verb
  senses:
    - raisonner faux
    - tromper
  descendants: [paralogisme]
- headword: ὁμοίωσις
  rank: 5952
  partOfSpeech: noun
  gender: feminine
  principalParts: ὁμοιώσεως
  senses:
    - ressemblance, assimilation
- headword: φιλόστοργος
  rank: 5954
  partOfSpeech: adjective
  principalParts: φιλόστοργον
  senses:
    - affectueux, tendre
- headword: φθαρτικός
  rank: 5955
  partOfSpeech: adjective
  principalParts: φθαρτική, φθαρτικόν
  senses:
    - destructeur
- headword: ἀφανισμός
  rank: 5956
  partOfSpeech: noun
  gender: masculine
  principalParts: ἀφανισμοῦ
  senses:
    - disparition, destruction
- headword: σαβαώθ
  rank: 5958
  partOfSpeech: noun
  gender: masculine
  senses:
    - des armées (mot hébreu invariable, titre de Dieu)
- headword: στεῖρα
  rank: 5960
  partOfSpeech: noun
  gender: feminine
  principalParts: στείρας
  senses:
    - étrave
    - femelle stérile (homonyme)
- headword: εἰρεσία
  rank: 5963
  partOfSpeech: noun
  gender: feminine
  principalParts: εἰρεσίας
  senses:
    - mouvement des rames
    - équipe de rameurs
- headword: χοή
  rank: 5964
  partOfSpeech: noun
  gender: feminine
  principalParts: χοῆς
  senses:
    - libation aux morts
  descendants: [choéphore]
- headword: αὐτοσχέδιος
  rank: 5965
  partOfSpeech: adjective
  principalParts: αὐτοσχεδία, αὐτοσχέδιον
  senses:
    - improvisé
    - corps à corps
- headword: ἐξάλλομαι
  rank: 5968
  partOfSpeech: verb
  senses:
    - bondir, sauter hors de
- headword: ὀλισθηρός
  rank: 5972
  partOfSpeech: adjective
  principalParts: ὀλισθηρά, ὀλισθηρόν
  senses:
    - glissant
- headword: προσημαίνω
  rank: 5973
  partOfSpeech: verb
  senses:
    - annoncer d'avance, présager
- headword: διασαφέω
  rank: 5974
  partOfSpeech: verb
  senses:
    - expliquer clairement
- headword: πρόσταξις
  rank: 5977
  partOfSpeech: noun
  gender: feminine
  principalParts: προστάξεως
  senses:
    - ordre, prescription
- headword: νεοσσιά
  rank: 5979
  partOfSpeech: noun
  gender: feminine
  principalParts: νεοσσιᾶς
  senses:
    - nid
    - couvée
- headword: ὕφαιμος
  rank: 5980
  partOfSpeech: adjective
  principalParts: ὕφαιμον
  senses:
    - injecté de sang
- headword: κατάλληλος
  rank: 5981
  partOfSpeech: adjective
  principalParts: κατάλληλον
  senses:
    - correspondant, approprié
- headword: συνομολογέω
  rank: 5983
  partOfSpeech: verb
  senses:
    - convenir, tomber d'accord
- headword: εὔσαρκος
  rank: 5984
  partOfSpeech: adjective
  principalParts: εὔσαρκον
  senses:
    - bien en chair
- headword: διαυγής
  rank: 5987
  partOfSpeech: adjective
  principalParts: διαυγές
  senses:
    - transparent, limpide
- headword: παμμεγέθης
  rank: 5988
  partOfSpeech: adjective
  principalParts: παμμέγεθες
  senses:
    - immense, énorme
- headword: εὐπρέπεια
  rank: 5989
  partOfSpeech: noun
  gender: feminine
  principalParts: εὐπρεπείας
  senses:
    - belle apparence, dignité
    - prétexte spécieux
- headword: διαθέω
  rank: 5990
  partOfSpeech: verb
  senses:
    - courir en tous sens, parcourir
- headword: γλισχρότης
  rank: 5992
  partOfSpeech: noun
  gender: feminine
  principalParts: γλισχρότητος
  senses:
    - viscosité
    - mesquinerie
