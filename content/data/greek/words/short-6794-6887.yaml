- headword: περιπολέω
  rank: 6794
  partOfSpeech: verb
  senses:
    - circuler, faire des rondes
- headword: ἀγχιστεία
  rank: 6795
  partOfSpeech: noun
  gender: feminine
  principalParts: ἀγχιστείας
  senses:
    - proche parenté
    - droit de succession
- headword: ἐξόμνυμι
  rank: 6796
  partOfSpeech: verb
  senses:
    - nier par serment
    - refuser par serment
- headword: ἁγνεία
  rank: 6797
  partOfSpeech: noun
  gender: feminine
  principalParts: ἁγνείας
  senses:
    - pureté
    - purification
- headword: εὐημερέω
  rank: 6798
  partOfSpeech: verb
  senses:
    - couler des jours heureux, réussir
- headword: ψευδομαρτυρία
  rank: 6799
  partOfSpeech: noun
  gender: feminine
  principalParts: ψευδομαρτυρίας
  senses:
    - faux témoignage
- headword: αἰθρία
  rank: 6800
  partOfSpeech: noun
  gender: feminine
  principalParts: αἰθρίας
  senses:
    - ciel clair, beau temps
- headword: ἐμπλέω
  rank: 6801
  partOfSpeech: verb
  senses:
    - naviguer à bord de
    - flotter dans
- headword: μελῳδέω
  rank: 6802
  partOfSpeech: verb
  senses:
    - chanter
- headword: πολυπράγμων
  rank: 6803
  partOfSpeech: adjective
  principalParts: πολύπραγμον
  senses:
    - qui se mêle de tout, indiscret
- headword: κακοδαιμονία
  rank: 6804
  partOfSpeech: noun
  gender: feminine
  principalParts: κακοδαιμονίας
  senses:
    - malheur
    - égarement
- headword: στενότης
  rank: 6805
  partOfSpeech: noun
  gender: feminine
  principalParts: στενότητος
  senses:
    - étroitesse
- headword: διαχωρητικός
  rank: 6806
  partOfSpeech: adjective
  principalParts: διαχωρητική, διαχωρητικόν
  senses:
    - laxatif
- headword: ἀλυσιτελής
  rank: 6807
  partOfSpeech: adjective
  principalParts: ἀλυσιτελές
  senses:
    - désavantageux, sans profit
- headword: ἐξαπίναιος
  rank: 6808
  partOfSpeech: adjective
  principalParts: ἐξαπιναία, ἐξαπίναιον
  senses:
    - soudain
- headword: ἀφλέγμαντος
  rank: 6809
  partOfSpeech: adjective
  principalParts: ἀφλέγμαντον
  senses:
    - sans inflammation
- headword: ἄκοπος
  rank: 6810
  partOfSpeech: adjective
  principalParts: ἄκοπον
  senses:
    - sans fatigue
    - délassant
- headword: διαλογίζομαι
  rank: 6811
  partOfSpeech: verb
  senses:
    - calculer, réfléchir
- headword: ἀνάτριψις
  rank: 6812
  partOfSpeech: noun
  gender: feminine
  principalParts: ἀνατρίψεως
  senses:
    - friction, massage
- headword: ψυκτικός
  rank: 6813
  partOfSpeech: adjective
  principalParts: ψυκτική, ψυκτικόν
  senses:
    - rafraîchissant
- headword: βρέγμα
  rank: 6814
  partOfSpeech: noun
  gender: neuter
  principalParts: βρέγματος
  senses:
    - sommet du crâne, devant de la tête
  descendants: [bregma]
- headword: ἐφιδρόω
  rank: 6815
  partOfSpeech: verb
  senses:
    - transpirer légèrement
- headword: στερεόω
  rank: 6816
  partOfSpeech: verb
  senses:
    - affermir, solidifier
- headword: ἐπαλείφω
  rank: 6817
  partOfSpeech: verb
  senses:
    - enduire
- headword: ἀποπηδάω
  rank: 6818
  partOfSpeech: verb
  senses:
    - sauter à bas, s'écarter d'un bond
- headword: ἀριστολόχεια
  rank: 6820
  partOfSpeech: noun
  gender: feminine
  principalParts: ἀριστολοχείας
  senses:
    - aristoloche (plante)
  descendants: [aristoloche]
- headword: μιμητής
  rank: 6821
  partOfSpeech: noun
  gender: masculine
  principalParts: μιμητοῦ
  senses:
    - imitateur
- headword: ἀνδρώδης
  rank: 6823
  partOfSpeech: adjective
  principalParts: ἀνδρῶδες
  senses:
    - viril
- headword: διδασκαλεῖον
  rank: 6824
  partOfSpeech: noun
  gender: neuter
  principalParts: διδασκαλείου
  senses:
    - école
- headword: ἀνθρωπικός
  rank: 6826
  partOfSpeech: adjective
  principalParts: ἀνθρωπική, ἀνθρωπικόν
  senses:
    - humain
  descendants: [anthropique]
- headword: ὑπέρογκος
  rank: 6828
  partOfSpeech: adjective
  principalParts: ὑπέρογκον
  senses:
    - énorme, démesuré
- headword: ἀπόθεσις
  rank: 6829
  partOfSpeech: noun
  gender: feminine
  principalParts: ἀποθέσεως
  senses:
    - mise en réserve
    - action de déposer
- headword: ναυτία
  rank: 6830
  partOfSpeech: noun
  gender: feminine
  principalParts: ναυτίας
  senses:
    - mal de mer, nausée
  descendants: [nausée]
- headword: ὀρθρίζω
  rank: 6831
  partOfSpeech: verb
  senses:
    - se lever de bon matin
- headword: περισπόρια
  rank: 6832
  partOfSpeech: noun
  gender: neuter
  principalParts: περισπορίων
  senses:
    - terres autour d'une ville (nom pluriel)
- headword: συμφρονέω
  rank: 6833
  partOfSpeech: verb
  senses:
    - être du même avis
    - comprendre
- headword: ἀμοιρέω
  rank: 6834
  partOfSpeech: verb
  senses:
    - être privé de, ne pas avoir part à
- headword: βένθος
  rank: 6835
  partOfSpeech: noun
  gender: neuter
  principalParts: βένθους
  senses:
    - profondeur, fond de la mer
  descendants: [benthos, benthique]
- headword: ἀποφθίνω
  rank: 6839
  partOfSpeech: verb
  senses:
    - périr
    - faire périr
- headword: πλωτός
  rank: 6841
  partOfSpeech: adjective
  principalParts: πλωτή, πλωτόν
  senses:
    - navigable
    - flottant
- headword: καταντικρύ
  rank: 6842
  partOfSpeech: preposition
  senses:
    - juste en face
- headword: κατόπισθεν
  rank: 6843
  partOfSpeech: adverb
  senses:
    - derrière
    - ensuite
- headword: παλλακίς
  rank: 6844
  partOfSpeech: noun
  gender: feminine
  principalParts: παλλακίδος
  senses:
    - concubine
- headword: κυδαίνω
  rank: 6845
  partOfSpeech: verb
  senses:
    - glorifier, honorer
- headword: λόχμη
  rank: 6847
  partOfSpeech: noun
  gender: feminine
  principalParts: λόχμης
  senses:
    - fourré, taillis
- headword: τριπλόος
  rank: 6849
  partOfSpeech: adjective
  principalParts: τριπλόη, τριπλόον
  senses:
    - triple
  descendants: [triploïde]
- headword: ἄμητος
  rank: 6851
  partOfSpeech: noun
  gender: masculine
  principalParts: ἀμήτου
  senses:
    - moisson
- headword: ὀπηδός
  rank: 6853
  partOfSpeech: noun
  gender: common
  principalParts: ὀπηδοῦ
  senses:
    - compagnon, suivant
- headword: δεσμώτης
  rank: 6856
  partOfSpeech: noun
  gender: masculine
  principalParts: δεσμώτου
  senses:
    - prisonnier
- headword: στερρός
  rank: 6857
  partOfSpeech: adjective
  principalParts: στερρά, στερρόν
  senses:
    - ferme, dur
- headword: μονομάχος
  rank: 6858
  partOfSpeech: noun
  gender: masculine
  principalParts: μονομάχου
  morphology: { corpusLemma: μονόμαχος }
  senses:
    - gladiateur
    - combattant en duel
- headword: εἶα
  rank: 6860
  partOfSpeech: interjection
  senses:
    - allons !, courage !
- headword: τιθασός
  rank: 6861
  partOfSpeech: adjective
  principalParts: τιθασόν
  senses:
    - apprivoisé, domestique
- headword: μαστεύω
  rank: 6863
  partOfSpeech: verb
  senses:
    - chercher, désirer
- headword: δημεύω
  rank: 6865
  partOfSpeech: verb
  senses:
    - confisquer
- headword: περιπτύσσω
  rank: 6866
  partOfSpeech: verb
  senses:
    - envelopper, enlacer
- headword: ἀπαρνέομαι
  rank: 6867
  partOfSpeech: verb
  senses:
    - nier, renier
    - refuser
- headword: ἀνήνυτος
  rank: 6868
  partOfSpeech: adjective
  principalParts: ἀνήνυτον
  senses:
    - interminable, vain
- headword: ἀφυής
  rank: 6869
  partOfSpeech: adjective
  principalParts: ἀφυές
  senses:
    - sans talent, peu doué
- headword: ἀπογίγνομαι
  rank: 6870
  partOfSpeech: verb
  senses:
    - être absent
    - mourir
- headword: τριήραρχος
  rank: 6871
  partOfSpeech: noun
  gender: masculine
  principalParts: τριηράρχου
  senses:
    - commandant de trière
    - citoyen chargé d'équiper une trière
  descendants: [triérarque]
- headword: περιθέω
  rank: 6872
  partOfSpeech: verb
  senses:
    - courir autour
- headword: καταδείκνυμι
  rank: 6873
  partOfSpeech: verb
  senses:
    - faire connaître, enseigner
- headword: περιμάχητος
  rank: 6874
  partOfSpeech: adjective
  principalParts: περιμάχητον
  senses:
    - disputé, convoité
- headword: κώφωσις
  rank: 6876
  partOfSpeech: noun
  gender: feminine
  principalParts: κωφώσεως
  senses:
    - surdité
  descendants: [cophose]
- headword: κακώδης
  rank: 6877
  partOfSpeech: adjective
  principalParts: κακῶδες
  senses:
    - malodorant
- headword: προαισθάνομαι
  rank: 6880
  partOfSpeech: verb
  senses:
    - pressentir, s'apercevoir d'avance
- headword: διακρούω
  rank: 6881
  partOfSpeech: verb
  senses:
    - éluder, repousser (au moyen)
    - éprouver en frappant
- headword: τμητικός
  rank: 6882
  partOfSpeech: adjective
  principalParts: τμητική, τμητικόν
  senses:
    - tranchant, incisif
- headword: ἱματισμός
  rank: 6883
  partOfSpeech: noun
  gender: masculine
  principalParts: ἱματισμοῦ
  senses:
    - habillement
- headword: πρόεδρος
  rank: 6884
  partOfSpeech: noun
  gender: masculine
  principalParts: προέδρου
  senses:
    - président
  descendants: [proèdre]
- headword: εὐθύτης
  rank: 6886
  partOfSpeech: noun
  gender: feminine
  principalParts: εὐθύτητος
  senses:
    - rectitude, droiture
- headword: συντηρέω
  rank: 6887
  partOfSpeech: verb
  senses:
    - conserver, préserver
